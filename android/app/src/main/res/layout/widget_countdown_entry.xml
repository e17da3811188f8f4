<?xml version="1.0" encoding="utf-8"?>
<!-- Requires a zone theme. The widget picker shows the android:text values. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="?attr/zoneBackground"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingStart="16dp"
    android:paddingTop="4dp"
    android:paddingEnd="12dp"
    android:paddingBottom="4dp">

    <ImageView
        android:layout_width="24dp"
        android:layout_height="24dp"
        android:importantForAccessibility="no"
        android:src="?attr/zoneIcon" />

    <TextView
        android:id="@+id/countdown_label"
        style="@style/WidgetText.Title.Large"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_marginStart="10dp"
        android:layout_weight="1"
        android:gravity="center_vertical"
        android:maxLines="2"
        android:text="@string/widget_preview_countdown_label"
        android:textColor="?attr/zoneTextColor" />
</LinearLayout>
