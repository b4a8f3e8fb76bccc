<resources>
    <!-- These repeat the palette in src/constants/theme.ts. -->
    <color name="foyer_surface">#FFFFFF</color>
    <color name="foyer_brand">#FF8A3C</color>
    <color name="foyer_brand_icon">#E65C00</color>
</resources>
