<resources>
    <color name="background">#FAFBFC</color>
    <color name="primary">#2563EB</color>
</resources>
