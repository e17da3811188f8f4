<?xml version="1.0" encoding="utf-8"?>
<!--
    Only JavaScript names ic_notification, so resource shrinking finds no reference to it. This
    file is not named keep.xml because React Native's bundler generates a file of that name.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
