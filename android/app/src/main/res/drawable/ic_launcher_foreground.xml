<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FFFFFF" android:pathData="M25 29a7 7 0 0 1 14 0V67a7 7 0 0 1 -14 0Z" />
        <path android:fillColor="#FFD7BD" android:pathData="M44 46.5C44 31 54 22 72 22C72 37.5 62 46.5 44 46.5Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M44 49.5C62 49.5 72 58.5 72 74C54 74 44 65 44 49.5Z" />
    </group>
</vector>
