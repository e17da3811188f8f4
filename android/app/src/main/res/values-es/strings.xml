<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_setup">Abre Alongside para empezar</string>
    <string name="widget_cycle_day_name">Día del ciclo</string>
    <string name="widget_cycle_day_description">Su día del ciclo y su zona, según la estimación</string>
    <string name="widget_countdown_name">Cuenta atrás</string>
    <string name="widget_countdown_description">Días hasta su próxima regla estimada</string>

    <string name="widget_preview_zone_name">Zona verde</string>
    <string name="widget_preview_day_label">Día</string>
    <string name="widget_preview_cycle_length_label">de 28</string>
    <string name="widget_preview_countdown_label">Regla en 8 días</string>
</resources>
