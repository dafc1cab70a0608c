@import './fonts.css';

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

#app * {
  scrollbar-width: none;
}

/*
 * A native stack keeps a covered screen laid out, but its web build sets `display: none`. FlashList
 * would then measure its rows as 0 high, and mount ever more of them.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
}

@media (min-width: 800px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #94a3b8;
  }

  #app {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow: 0 24px 64px #0f172a55;
  }

  #panel {
    display: block;
    box-sizing: border-box;
    width: 330px;
    max-height: min(844px, 100% - 32px);
    padding: 20px;
    overflow-y: auto;
    border-radius: 16px;
    background: #0f172a;
    color: #cbd5e1;
    font: 13px/18px Inter-Regular;
  }
}

#panel h1,
#panel h2 {
  margin: 0 0 12px;
  color: #ffffff;
  font: 20px/26px PlusJakartaSans-Bold;
}

#panel h2 {
  margin-top: 20px;
  font-size: 15px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > *,
.outcome select {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #1d283a;
  color: #ffffff;
  font: 13px/18px Inter-Medium;
  text-decoration: none;
  cursor: pointer;
}

.outcome {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 6px;
}

.outcome select {
  width: 130px;
}

.outcome.changed {
  color: #22d3ee;
}
