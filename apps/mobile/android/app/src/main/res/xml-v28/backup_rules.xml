<!-- Android 9 to 11: the rules of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
    <exclude domain="file" path="datastore" />
</full-backup-content>
