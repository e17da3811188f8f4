<?xml version="1.0" encoding="utf-8"?>
<!-- The alarm in WidgetAlarm.kt drives updates. The six-hour period restores a lost alarm. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_countdown_description"
    android:initialLayout="@layout/widget_countdown_message"
    android:minWidth="180dp"
    android:minHeight="40dp"
    android:previewImage="@drawable/widget_countdown_preview"
    android:previewLayout="@layout/widget_countdown_green"
    android:resizeMode="horizontal"
    android:targetCellWidth="3"
    android:targetCellHeight="1"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen|keyguard" />
