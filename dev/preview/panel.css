body {
  margin: 0;
  background: #deded6;
  color: #14141f;
  font:
    14px/1.4 Metropolis-Medium,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 20px;
}
iframe {
  border: 10px solid #14141f;
  border-radius: 48px;
  background: #fff;
}
aside {
  display: grid;
  gap: 12px;
  width: 320px;
}
h1 {
  margin: 0;
  font:
    20px Metropolis-Bold,
    sans-serif;
}
p {
  margin: 0;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
legend {
  float: left;
  width: 100%;
  padding: 0;
  font-family: Metropolis-Bold, sans-serif;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}
button,
select {
  padding: 7px 10px;
  border: 1px solid #cfcdc2;
  border-radius: 8px;
  background: #f5f4ee;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: wait;
}
