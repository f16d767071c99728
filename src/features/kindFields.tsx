import { observer } from 'mobx-react-lite';
import { SelectField } from '@/ui/fields/SelectField';
import { SportBadge } from '@/ui/sport';
import { useStores } from './useStores';

interface KindFieldProps<Id> {
  value: Id;
  onChange: (id: Id) => unknown;
  grow?: boolean;
}

export const TypeField = observer(function TypeField(props: KindFieldProps<string>) {
  const options = useStores().catalog.types.map((type) => ({
    value: type.id,
    label: type.name,
    leading: <SportBadge type={type} size={28} />,
  }));
  return <SelectField label="Type" options={options} {...props} />;
});

export const CategoryField = observer(function CategoryField(props: KindFieldProps<string | null>) {
  const options = useStores().catalog.categories.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField label="Category" options={[{ value: null, label: 'None' }, ...options]} {...props} />;
});
