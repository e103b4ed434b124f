<!--
    From Android 12, allowBackup does not cover transfer to a new phone. Secrets are encrypted with
    Keystore keys that stay on this phone, so a transferred copy would be unreadable.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
