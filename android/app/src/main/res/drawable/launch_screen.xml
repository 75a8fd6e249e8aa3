<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/primary" />
            <corners android:radius="24dp" />
        </shape>
    </item>
    <item
        android:width="162dp"
        android:height="162dp"
        android:drawable="@drawable/lintel_mark"
        android:gravity="center" />
</layer-list>
