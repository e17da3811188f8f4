<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "crown" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M11.562 3.266 a0.5 0.5 0 0 1 0.876 0 L15.39 8.87 a1 1 0 0 0 1.516 0.294 L21.183 5.5 a0.5 0.5 0 0 1 0.798 0.519 l-2.834 10.246 a1 1 0 0 1 -0.956 0.734 H5.81 a1 1 0 0 1 -0.957 -0.734 L2.02 6.02 a0.5 0.5 0 0 1 0.798 -0.519 l4.276 3.664 a1 1 0 0 0 1.516 -0.294 z"
        android:strokeColor="@color/premium_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M5 21 h14"
        android:strokeColor="@color/premium_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
