export const VOLUNTEER_SHEETS = {
  'Food list FINAL.csv': `Apple Days food,,,
Booth #,Group,Menu Item,Cost
#1,Choir Parents,Corn Dog,$4
,,Apple Fritter,3/$5
02,Rowing Club,corn dog,"4,50"
,,Aple Fritter,5
3,Fire Department,Chili,free
4,Library Friends,Hot Cider,`,
  'Sheet2.csv': `Act;Venue;Day;Starts;Ends
Brass Band;Gazebo;Sat Oct 16, 2027;11 PM;1 AM`,
  'carnival.csv': `Ride,Tickets,Height Requirement
Scooters,4,"42"" to ride, 48"" to drive"`,
};
