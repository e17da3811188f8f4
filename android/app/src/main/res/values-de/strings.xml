<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_setup">Öffne Alongside zum Einrichten</string>
    <string name="widget_cycle_day_name">Zyklustag</string>
    <string name="widget_cycle_day_description">Sieh ihren geschätzten Zyklustag und die Zone</string>
    <string name="widget_countdown_name">Countdown</string>
    <string name="widget_countdown_description">Tage bis zu ihrer nächsten geschätzten Periode</string>

    <string name="widget_preview_zone_name">Grüne Zone</string>
    <string name="widget_preview_day_label">Tag</string>
    <string name="widget_preview_cycle_length_label">von 28</string>
    <string name="widget_preview_countdown_label">Periode in 8 Tagen</string>
</resources>
