<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "heart-handshake" (ISC licence). The system uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M19.414 14.414 C21 12.828 22 11.5 22 9.5 a5.5 5.5 0 0 0 -9.591 -3.676 0.6 0.6 0 0 1 -0.818 0.001 A5.5 5.5 0 0 0 2 9.5 c0 2.3 1.5 4 3 5.5 l5.535 5.362 a2 2 0 0 0 2.879 0.052 2.12 2.12 0 0 0 -0.004 -3 2.124 2.124 0 1 0 3 -3 2.124 2.124 0 0 0 3.004 0 2 2 0 0 0 0 -2.828 l-1.881 -1.882 a2.41 2.41 0 0 0 -3.409 0 l-1.71 1.71 a2 2 0 0 1 -2.828 0 2 2 0 0 1 0 -2.828 l2.823 -2.762"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
