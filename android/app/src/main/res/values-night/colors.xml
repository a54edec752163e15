<!-- These match the dark tokens in src/theme/colors.ts. The splash screen stays blue. -->
<resources>
    <color name="accent">#6AAEFF</color>
    <color name="window_background">#1C1C1E</color>
</resources>
