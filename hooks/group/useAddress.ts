export { useLinkingURL as useAddress } from 'expo-linking';
