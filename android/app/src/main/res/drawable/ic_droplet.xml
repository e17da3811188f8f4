<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "droplet" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 22 a7 7 0 0 0 7 -7 c0 -2 -1 -3.9 -3 -5.5 s-3.5 -4 -4 -6.5 c-0.5 2.5 -2 4.9 -4 6.5 S5 13 5 15 a7 7 0 0 0 7 7"
        android:strokeColor="@color/period_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
