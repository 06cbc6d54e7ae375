import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, too little for 20,000 records of nearly 1 KB each. */
const withLargerDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...mod, modResults: [...others, { type: 'property', key, value: '256' }] };
  });

export default withLargerDatabase;
