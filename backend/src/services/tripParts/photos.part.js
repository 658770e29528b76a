export default async () => ({ photos: [] });
