<resources>
    <color name="primary">#1976D2</color>
    <color name="window_background">#FFFFFF</color>
</resources>
