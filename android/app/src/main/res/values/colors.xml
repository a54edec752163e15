<!-- The colours of native views. They match the light tokens in src/theme/colors.ts. -->
<resources>
    <color name="accent">#0761E0</color>
    <color name="window_background">#FCFCFC</color>
    <color name="splash_background">#0761E0</color>
</resources>
