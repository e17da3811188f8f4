<?xml version="1.0" encoding="utf-8"?>
<!-- One arc per zone around the Lucide icon "heart-handshake" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M57.42 29.64 A24.6 24.6 0 0 1 74.46 40.35"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M77.43 46.51 A24.6 24.6 0 0 1 71.87 70.91"
        android:strokeColor="#89C6CD"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M66.51 75.18 A24.6 24.6 0 0 1 30.57 46.51"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M33.54 40.35 A24.6 24.6 0 0 1 50.58 29.64"
        android:strokeColor="#89C6CD"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <group
        android:scaleX="1.2"
        android:scaleY="1.2"
        android:translateX="39.6"
        android:translateY="39.9">
        <path
            android:pathData="M19.414 14.414 C21 12.828 22 11.5 22 9.5 a5.5 5.5 0 0 0 -9.591 -3.676 0.6 0.6 0 0 1 -0.818 0.001 A5.5 5.5 0 0 0 2 9.5 c0 2.3 1.5 4 3 5.5 l5.535 5.362 a2 2 0 0 0 2.879 0.052 2.12 2.12 0 0 0 -0.004 -3 2.124 2.124 0 1 0 3 -3 2.124 2.124 0 0 0 3.004 0 2 2 0 0 0 0 -2.828 l-1.881 -1.882 a2.41 2.41 0 0 0 -3.409 0 l-1.71 1.71 a2 2 0 0 1 -2.828 0 2 2 0 0 1 0 -2.828 l2.823 -2.762"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
