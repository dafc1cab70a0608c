<!-- DARK_COLORS of libs/mobile/ui/src/theme/colors.ts -->
<resources>
    <color name="page">#030711</color>
    <color name="surface">#0F172A</color>
    <color name="subtle_fill">#1D283A</color>
    <color name="text">#E2E8F0</color>
    <color name="secondary_text">#94A3B8</color>
    <color name="accent_text">#22D3EE</color>
    <color name="panel">#16213A</color>
    <color name="warning_text">#FBBD23</color>
    <color name="warning_tint">#3A2C0A</color>
</resources>
