import { router } from 'expo-router';

export const openStore = ({ id }: { id: string }) => router.push(`/stores/${id}`);
