main.card {
  width: min(100% - 40px, 440px);
  margin: 24px auto;
  padding: 24px;
}
