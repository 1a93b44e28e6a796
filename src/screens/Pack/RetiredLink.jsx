import { useNavigation } from '@react-navigation/native';
import Glyph from '../../components/common/Glyph';
import ListRow from '../../components/common/ListRow';
import MutedText from '../../components/common/MutedText';
import { ROUTES } from '../../config/routes';
import { useRetiredPacks } from '../../hooks/useFleet';

export default function RetiredLink() {
  const navigation = useNavigation();
  const count = useRetiredPacks().length;
  return (
    count > 0 && (
      <ListRow
        icon="archive-outline"
        title="Retired packs"
        onPress={() => navigation.navigate(ROUTES.retiredPacks)}
      >
        <MutedText>{count}</MutedText>
        <Glyph name="chevron-right" />
      </ListRow>
    )
  );
}
