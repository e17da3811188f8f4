<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_setup">Apri Alongside per iniziare</string>
    <string name="widget_cycle_day_name">Giorno del ciclo</string>
    <string name="widget_cycle_day_description">La stima del suo giorno del ciclo e della zona</string>
    <string name="widget_countdown_name">Conto alla rovescia</string>
    <string name="widget_countdown_description">Giorni alle sue prossime mestruazioni stimate</string>

    <string name="widget_preview_zone_name">Zona verde</string>
    <string name="widget_preview_day_label">Giorno</string>
    <string name="widget_preview_cycle_length_label">di 28</string>
    <string name="widget_preview_countdown_label">Mestruazioni tra 8 giorni</string>
</resources>
