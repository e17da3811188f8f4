<?xml version="1.0" encoding="utf-8"?>
<!-- The alarm in WidgetAlarm.kt drives updates. The six-hour period restores a lost alarm. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_cycle_day_description"
    android:initialLayout="@layout/widget_cycle_day_message"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_cycle_day_preview"
    android:previewLayout="@layout/widget_cycle_day_green"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen" />
