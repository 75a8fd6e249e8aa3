<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/primary" />
    <foreground android:drawable="@drawable/lintel_mark" />
    <monochrome android:drawable="@drawable/lintel_mark" />
</adaptive-icon>
