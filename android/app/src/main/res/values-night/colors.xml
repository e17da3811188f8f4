<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0F1113</color>
    <color name="surface">#181A1D</color>
    <color name="text">#E6E8EA</color>
    <color name="text_secondary">#A8ADB3</color>
    <color name="brand_fill">#89C6CD</color>
    <color name="brand_tint">#0A3742</color>
    <color name="premium_text">#D9B25C</color>
    <color name="premium_tint">#332A18</color>
    <color name="period_text">#F58AA3</color>
    <color name="period_tint">#3A2228</color>
    <color name="recovery_text">#8DB8EE</color>
    <color name="recovery_tint">#1F2A3A</color>
    <color name="green_text">#6FCF9C</color>
    <color name="green_tint">#16281E</color>
    <color name="pms_text">#EDB563</color>
    <color name="pms_tint">#3A3020</color>
</resources>
