<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only debug builds use the network, to load JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />

    <application android:usesCleartextTraffic="true" />
</manifest>
