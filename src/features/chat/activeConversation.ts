let activeConversationId: string | null = null;

/** Returns the ID of the conversation whose screen has the navigation focus. */
export function getActiveConversationId(): string | null {
  return activeConversationId;
}

/** Makes `conversationId` the active conversation until the returned function is called. */
export function activateConversation(conversationId: string): () => void {
  activeConversationId = conversationId;
  return () => {
    if (activeConversationId === conversationId) activeConversationId = null;
  };
}
