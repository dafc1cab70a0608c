<!-- Android 12 and later. Cloud backup stops at 25 MB, so only a phone-to-phone transfer is on. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="." />
        <!-- The keychain's values, which are unreadable without this phone's Keystore. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
