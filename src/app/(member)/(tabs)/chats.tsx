export { ChatsScreen as default } from '@/features/chat/chat-list/ChatsScreen';
