<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Alongside</string>

    <string name="widget_setup">Open Alongside to set up</string>
    <string name="widget_cycle_day_name">Cycle day</string>
    <string name="widget_cycle_day_description">Her estimated cycle day and zone</string>
    <string name="widget_countdown_name">Countdown</string>
    <string name="widget_countdown_description">Days until her next estimated period</string>

    <!-- The sample in the widget picker. A placed widget takes its text from the snapshot. -->
    <string name="widget_preview_zone_name">Green zone</string>
    <string name="widget_preview_day_label">Day</string>
    <string name="widget_preview_cycle_day" translatable="false">21</string>
    <string name="widget_preview_cycle_length_label">of 28</string>
    <string name="widget_preview_countdown_label">Period in 8 days</string>
</resources>
