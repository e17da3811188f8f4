<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <!--
        A launcher does not load an app's fonts, so widgets use the system font. From Android 8 the
        text shrinks to fit. The minimum is in dp so that it also fits at the largest font scale.
    -->
    <style name="WidgetText" parent="" tools:targetApi="26">
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:autoSizeMinTextSize">9dp</item>
        <item name="android:ellipsize">end</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
    </style>

    <style name="WidgetText.Title" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">16sp</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="WidgetText.Title.Large" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">18sp</item>
    </style>

    <style name="WidgetText.Caption" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">14sp</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">13sp</item>
    </style>
</resources>
