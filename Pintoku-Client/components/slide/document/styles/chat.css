.chat {
  display: flex;
  flex-direction: column;
  height: 100%;
}
.chat > .page {
  flex: 1;
  margin-top: 6px;
  padding-block: 0 8px;
  font-size: 0.95em;
}
.message {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  animation: rise 0.2s ease-out;
}
.avatar {
  flex: none;
  width: 38px;
  border-radius: 50%;
  background: var(--pastelYellow);
}
.bubble {
  min-width: 0;
  padding: 9px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(26 32 44 / 8%);
}
.bubble .actions {
  justify-content: space-between;
  margin: -4px -10px -9px 0;
  color: var(--textMuted);
}
.bubble .linkButton {
  color: var(--secondaryStrong);
  font-size: 0.85rem;
}
.bubble .iconButton {
  font-size: 15px;
}
[data-role='child'] .bubble {
  max-width: 82%;
  margin-left: auto;
  border-radius: 20px 20px 6px;
  background: var(--primaryStrong);
  color: var(--onStrong);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.typing {
  display: flex;
  gap: 5px;
  padding: 18px 16px;
}
.typing i {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--line);
  animation: bounce 1s infinite;
}
.typing i:nth-child(2) {
  animation-delay: 0.15s;
}
.typing i:nth-child(3) {
  animation-delay: 0.3s;
}
@keyframes bounce {
  25% {
    transform: translateY(-5px);
  }
  50% {
    transform: none;
  }
}

.suggestions {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 6px;
  padding: 6px 16px 2px;
  overflow: auto hidden;
  scrollbar-width: none;
}
.suggestions:empty {
  display: none;
}
/* Once there are replies to read, or a keyboard, the questions take one line. */
.suggestions.isCompact {
  flex-wrap: nowrap;
}
@media (max-height: 340px) {
  .suggestions {
    flex-wrap: nowrap;
  }
}
@media (max-height: 240px) {
  .suggestions {
    display: none;
  }
}
.suggestions button {
  flex: none;
  max-width: 100%;
}
