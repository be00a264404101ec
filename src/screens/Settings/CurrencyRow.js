import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { CURRENCIES } from '../../constants/currencies';
import { colors, sizes } from '../../constants/theme';
import { useSettingsStore } from '../../hooks/useStores';

export default function CurrencyRow() {
  const currency = useSettingsStore(settings => settings.currency);
  const updateSettings = useSettingsStore(settings => settings.updateSettings);
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseCurrency(code) {
    updateSettings({ currency: code });
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        icon={Banknote}
        tone="green"
        title="Currency"
        value={currency}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title="Currency"
        subtitle="For new projects and prices"
        onClose={() => setIsChoosing(false)}
      >
        <RowGroup>
          {CURRENCIES.map(({ code, name }) => (
            <ListRow
              key={code}
              role="radio"
              aria-checked={code === currency}
              title={name}
              value={code}
              trailing={
                <Check
                  size={sizes.icon}
                  color={code === currency ? colors.action : colors.transparent}
                />
              }
              onPress={() => chooseCurrency(code)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
