import Search from 'lucide-react-native/icons/search';
import { colors } from '../../constants/theme';
import TextField from '../TextField';

export default function ProductSearchField(fieldProps) {
  return (
    <TextField
      label="Search products"
      placeholder="Name or type"
      autoCorrect={false}
      returnKeyType="search"
      trailing={<Search size={20} color={colors.textOnCard} />}
      {...fieldProps}
    />
  );
}
