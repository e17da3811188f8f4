<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_setup">Ouvre Alongside pour commencer</string>
    <string name="widget_cycle_day_name">Jour du cycle</string>
    <string name="widget_cycle_day_description">Son jour de cycle et sa zone estimés</string>
    <string name="widget_countdown_name">Compte à rebours</string>
    <string name="widget_countdown_description">Jours avant ses prochaines règles estimées</string>

    <string name="widget_preview_zone_name">Zone verte</string>
    <string name="widget_preview_day_label">Jour</string>
    <string name="widget_preview_cycle_length_label">sur 28</string>
    <string name="widget_preview_countdown_label">Règles dans 8 jours</string>
</resources>
