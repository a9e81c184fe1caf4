export { MarketDetailScreen as default } from '@/features/market-detail/market-detail-screen';
