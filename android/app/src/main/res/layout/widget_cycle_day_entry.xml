<?xml version="1.0" encoding="utf-8"?>
<!-- Requires a zone theme. The widget picker shows the android:text values. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="?attr/zoneBackground"
    android:orientation="vertical"
    android:paddingStart="14dp"
    android:paddingTop="14dp"
    android:paddingEnd="12dp"
    android:paddingBottom="8dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <ImageView
            android:layout_width="18dp"
            android:layout_height="22dp"
            android:importantForAccessibility="no"
            android:src="?attr/zoneIcon" />

        <TextView
            android:id="@+id/zone_name"
            style="@style/WidgetText.Title"
            android:layout_width="0dp"
            android:layout_height="22dp"
            android:layout_marginStart="6dp"
            android:layout_weight="1"
            android:gravity="center_vertical"
            android:text="@string/widget_preview_zone_name"
            android:textColor="?attr/zoneTextColor" />
    </LinearLayout>

    <TextView
        android:id="@+id/day_label"
        style="@style/WidgetText.Caption"
        android:layout_width="match_parent"
        android:layout_height="18dp"
        android:gravity="bottom"
        android:text="@string/widget_preview_day_label" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <!-- The size is in dp because a scaled numeral overflows a 2x2 widget. -->
        <TextView
            android:id="@+id/cycle_day"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:includeFontPadding="false"
            android:maxLines="1"
            android:text="@string/widget_preview_cycle_day"
            android:textColor="?attr/zoneTextColor"
            android:textSize="46dp"
            android:textStyle="bold"
            tools:ignore="SpUsage" />

        <TextView
            android:id="@+id/cycle_length_label"
            style="@style/WidgetText.Caption"
            android:layout_width="0dp"
            android:layout_height="18dp"
            android:layout_marginStart="4dp"
            android:layout_weight="1"
            android:gravity="bottom"
            android:text="@string/widget_preview_cycle_length_label" />
    </LinearLayout>
</LinearLayout>
