Feature: Schedules

  Background:
    Given a room inside four walls that enclose 4000 by 5000 mm

  Scenario: The room schedule lists the area of the room
    When I open "Room schedule"
    Then I see the computed cell "Area 20.00 m²"

  Scenario: A cell writes back to its element
    When I open "Room schedule"
    And I enter "Oak" in the "Floor finish" cell
    And I show the row in plan and open its properties
    Then the "Floor finish" field has "Oak"
