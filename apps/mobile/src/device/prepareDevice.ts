import "./backgroundTask";
