<resources>
    <color name="primary">#C8450F</color>
    <color name="page">#F4F7FC</color>
</resources>
