<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "sunrise" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 3 v6"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M16 17 a4 4 0 0 0 -8 0"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="m19.07 9.93 -1.41 1.41"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M2 17 h2"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M20 17 h2"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M22 21 H2"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="m4.93 9.93 1.41 1.41"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="m9 6 3 -3 3 3"
        android:strokeColor="@color/recovery_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
