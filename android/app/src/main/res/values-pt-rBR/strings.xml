<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_setup">Abra o Alongside para começar</string>
    <string name="widget_cycle_day_name">Dia do ciclo</string>
    <string name="widget_cycle_day_description">A estimativa do dia do ciclo e da zona dela</string>
    <string name="widget_countdown_name">Contagem regressiva</string>
    <string name="widget_countdown_description">Dias até a próxima menstruação estimada dela</string>

    <string name="widget_preview_zone_name">Zona verde</string>
    <string name="widget_preview_day_label">Dia</string>
    <string name="widget_preview_cycle_length_label">de 28</string>
    <string name="widget_preview_countdown_label">Menstruação em 8 dias</string>
</resources>
