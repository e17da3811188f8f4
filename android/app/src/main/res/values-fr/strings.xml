<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_setup">Open Alongside to set up</string>
    <string name="widget_cycle_day_name">Cycle day</string>
    <string name="widget_cycle_day_description">Son jour de cycle et sa zone estimés</string>
    <string name="widget_countdown_name">Countdown</string>
    <string name="widget_countdown_description">Jours avant ses prochaines règles estimées</string>

    <string name="widget_preview_zone_name">Green zone</string>
    <string name="widget_preview_day_label">Day</string>
    <string name="widget_preview_cycle_length_label">of 28</string>
    <string name="widget_preview_countdown_label">Period in 8 days</string>
</resources>
