<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <corners android:radius="13dp" />
            <solid android:color="@color/premium_tint" />
        </shape>
    </item>
    <item
        android:bottom="9dp"
        android:drawable="@drawable/ic_crown"
        android:left="9dp"
        android:right="9dp"
        android:top="9dp" />
</layer-list>
