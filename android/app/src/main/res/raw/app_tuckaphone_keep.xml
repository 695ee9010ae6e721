<?xml version="1.0" encoding="utf-8"?>
<!-- Sounds are looked up by name, so the resource shrinker sees no use of them. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/*" />
