<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp" android:height="96dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <path android:fillColor="@color/primary" android:pathData="M36 0H88a8 8 0 0 1 8 8V60A36 36 0 0 1 60 96H8a8 8 0 0 1 -8 -8V36A36 36 0 0 1 36 0Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M25 29a7 7 0 0 1 14 0V67a7 7 0 0 1 -14 0Z" />
    <path android:fillColor="#FFD7BD" android:pathData="M44 46.5C44 31 54 22 72 22C72 37.5 62 46.5 44 46.5Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M44 49.5C62 49.5 72 58.5 72 74C54 74 44 65 44 49.5Z" />
</vector>
