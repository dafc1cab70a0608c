<!-- LIGHT_COLORS of libs/mobile/ui/src/theme/colors.ts -->
<resources>
    <color name="page">#F8FAFC</color>
    <color name="surface">#FFFFFF</color>
    <color name="subtle_fill">#ECEEF0</color>
    <color name="text">#0F172A</color>
    <color name="secondary_text">#475569</color>
    <color name="accent_text">#0E7490</color>
    <color name="panel">#0F172A</color>
    <color name="warning_text">#92400E</color>
    <color name="warning_tint">#FEF3C7</color>

    <!-- Launcher icons are the same in both schemes. -->
    <color name="icon_background">#0F172A</color>
    <color name="icon_foreground">#22D3EE</color>
</resources>
