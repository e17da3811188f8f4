<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FAF7F3</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#241F2B</color>
    <color name="text_secondary">#5C5661</color>
    <color name="brand_fill">#0E5F72</color>
    <color name="brand_tint">#D4EBEE</color>
    <color name="premium_text">#7D5620</color>
    <color name="premium_tint">#F8F1E2</color>
    <color name="period_text">#B4153A</color>
    <color name="period_tint">#FDECEF</color>
    <color name="recovery_text">#1F5FA8</color>
    <color name="recovery_tint">#E8F0FA</color>
    <color name="green_text">#1C6B42</color>
    <color name="green_tint">#E3F1E8</color>
    <color name="pms_text">#85540A</color>
    <color name="pms_tint">#FBF3E2</color>

    <!-- The app icon is the same in both themes. -->
    <color name="icon_background">#0E5F72</color>
</resources>
