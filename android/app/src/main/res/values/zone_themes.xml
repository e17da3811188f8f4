<?xml version="1.0" encoding="utf-8"?>
<resources>
    <attr name="zoneBackground" format="reference" />
    <attr name="zoneIcon" format="reference" />
    <attr name="zoneTextColor" format="color" />

    <style name="PeriodZoneTheme" parent="">
        <item name="zoneBackground">@drawable/widget_background_period</item>
        <item name="zoneIcon">@drawable/ic_droplet</item>
        <item name="zoneTextColor">@color/period_text</item>
    </style>

    <style name="RecoveryZoneTheme" parent="">
        <item name="zoneBackground">@drawable/widget_background_recovery</item>
        <item name="zoneIcon">@drawable/ic_sunrise</item>
        <item name="zoneTextColor">@color/recovery_text</item>
    </style>

    <style name="GreenZoneTheme" parent="">
        <item name="zoneBackground">@drawable/widget_background_green</item>
        <item name="zoneIcon">@drawable/ic_leaf</item>
        <item name="zoneTextColor">@color/green_text</item>
    </style>

    <style name="PmsZoneTheme" parent="">
        <item name="zoneBackground">@drawable/widget_background_pms</item>
        <item name="zoneIcon">@drawable/ic_cloud_moon</item>
        <item name="zoneTextColor">@color/pms_text</item>
    </style>
</resources>
