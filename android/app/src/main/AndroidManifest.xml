<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- react-native-fs declares this permission, but the document picker needs none. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />

    <!-- Filament needs OpenGL ES 3.0. -->
    <uses-feature android:glEsVersion="0x00030000" android:required="true" />
    <uses-feature android:name="android.hardware.touchscreen" android:required="false" />
    <!-- Stops ChromeOS from converting wheel and trackpad events to touches. -->
    <uses-feature android:name="android.hardware.type.pc" android:required="false" />

    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:hasFragileUserData="true"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:largeHeap="true"
        android:localeConfig="@xml/locales_config"
        android:theme="@style/AppTheme">

        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|layoutDirection|locale|navigation|orientation|screenLayout|screenSize|smallestScreenSize|touchscreen|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:resizeableActivity="true"
            android:theme="@style/LaunchTheme"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>
            <!-- A file whose extension Android does not know has the type application/octet-stream. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:scheme="content" />
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/acad" />
                <data android:mimeType="application/dxf" />
                <data android:mimeType="application/p21" />
                <data android:mimeType="application/x-step" />
                <data android:mimeType="image/vnd.dwg" />
                <data android:mimeType="image/vnd.dxf" />
            </intent-filter>
            <intent-filter>
                <action android:name="android.intent.action.SEND" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/acad" />
                <data android:mimeType="application/dxf" />
                <data android:mimeType="application/p21" />
                <data android:mimeType="application/x-step" />
                <data android:mimeType="image/vnd.dwg" />
                <data android:mimeType="image/vnd.dxf" />
            </intent-filter>
            <!-- pathPattern fails on a path with a second dot, and pathSuffix needs Android 12. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:scheme="content" />
                <data android:host="*" />
                <data android:mimeType="*/*" />
                <data android:pathPattern=".*\\.lintel" android:pathSuffix=".lintel" />
                <data android:pathPattern=".*\\.ifc" android:pathSuffix=".ifc" />
                <data android:pathPattern=".*\\.ifczip" android:pathSuffix=".ifczip" />
                <data android:pathPattern=".*\\.dxf" android:pathSuffix=".dxf" />
                <data android:pathPattern=".*\\.dwg" android:pathSuffix=".dwg" />
            </intent-filter>
        </activity>

        <provider
            android:name=".ProjectDocumentsProvider"
            android:authorities="app.lintel.documents"
            android:exported="true"
            android:grantUriPermissions="true"
            android:permission="android.permission.MANAGE_DOCUMENTS">
            <intent-filter>
                <action android:name="android.content.action.DOCUMENTS_PROVIDER" />
            </intent-filter>
        </provider>
    </application>
</manifest>
