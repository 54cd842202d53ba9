<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />

    <application
        android:name=".DebugApplication"
        android:usesCleartextTraffic="true"
        tools:replace="android:name,android:usesCleartextTraffic" />
</manifest>
