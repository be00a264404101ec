import { useState } from 'react';
import ListRow from '../../components/ListRow';
import PercentSheet from '../../components/PercentSheet';
import { useSettingsStore } from '../../hooks/useStores';

/** Shows the percentage in the settings field `field` and edits it in a sheet. */
export default function PercentSettingRow({
  field,
  title,
  description,
  maxPct,
  ...rowProps
}) {
  const valuePct = useSettingsStore(settings => settings[field]);
  const updateSettings = useSettingsStore(settings => settings.updateSettings);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        title={title}
        value={`${valuePct}%`}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PercentSheet
          title={title}
          description={description}
          initialPct={valuePct}
          maxPct={maxPct}
          onSave={value => updateSettings({ [field]: value })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
