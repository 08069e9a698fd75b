document.getElementById("print").addEventListener("click", () => window.print());

document
  .getElementById("full-screen")
  .addEventListener("click", () => document.documentElement.requestFullscreen());
