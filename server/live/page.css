@import './styles/frame.css';
@import './styles/board.css';
@import './styles/wide.css';
